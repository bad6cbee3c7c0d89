import {File} from 'expo-file-system';

import {convertPathToUri} from './fileUri';

// react-native-fs converts UTF-8 through base64 in JavaScript, which blocks the app for seconds
// on an export with photos. Expo's module converts natively.

export async function readTextFile(path: string): Promise<string> {
  return new File(convertPathToUri(path)).text();
}

export async function writeTextFile(path: string, text: string): Promise<void> {
  new File(convertPathToUri(path)).write(text);
}
