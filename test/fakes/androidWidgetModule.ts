import { NativeModules } from 'react-native';

// react-native-android-widget reads its native module on import, so this is a Jest setup file.
NativeModules.AndroidWidget = {
  getWidgetInfo: jest.fn(),
  drawWidgetById: jest.fn(),
  createPreview: jest.fn(async () => ({
    base64Image: '',
    clickableAreas: [],
    collectionAreas: [],
  })),
};
