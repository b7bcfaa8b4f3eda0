export const permissions = {
  NSCameraUsageDescription: 'The camera is used to photograph the items you sell.',
  NSPhotoLibraryUsageDescription: 'Your photos are used for your listings and your profile.',
  NSLocationWhenInUseUsageDescription: 'Your location is used to find your city. It never leaves this phone.',
  NSMotionUsageDescription: 'The component that finds your city can also read motion. This app never uses it.',
};
