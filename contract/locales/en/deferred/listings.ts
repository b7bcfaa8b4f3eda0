export const listings = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  updatingName: 'Item being updated',
};
