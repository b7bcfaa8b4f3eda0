// Taken before the presets replace them with versions that need a phone. device.js puts them back.
module.exports = { fetch, FormData, Blob, URL, URLSearchParams };
