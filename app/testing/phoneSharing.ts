// Stands in for expo-sharing. The phone holds one incoming share, until it is cleared or another replaces it.
let payloads = [];

export const shareAsync = jest.fn();
export const getSharedPayloads = () => payloads;
export const clearSharedPayloads = () => void (payloads = []);

export const putInShareSheet = (...shared) => void (payloads = shared);
