import { File } from 'expo-file-system';
import { Image } from 'react-native';

// jest-expo's image loader still answers by callback, where React Native now expects a promise.
Image.getSize = async (uri, report) => {
  const { autoOrient } = await host
    .require('sharp')(await new File(uri).bytes())
    .metadata();
  report(autoOrient.width, autoOrient.height);
};
