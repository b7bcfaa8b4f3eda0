import Constants from 'expo-constants';

// For `PRODUCT_NAME`. The phone app's name is fixed when it is built.
Object.assign(process.env, { SITE_NAME: Constants.expoConfig?.name });
