const icons = require('@mdi/js');

/** Rspack loader: makes a module of the one icon that its query names, so that each is downloaded with the screens that draw it. */
module.exports = function () {
  const name = this.query.slice(1);
  if (!icons[name]) throw new Error(`${name} is not a named icon of @mdi/js`);
  return `export default ${JSON.stringify(icons[name])};`;
};
