import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export function openStorage(name) {
  const database = createAsyncStorage(name);
  return {
    get: key => database.getItem(key),
    getMany: keys => database.getMany(keys),
    set: (key, text) => database.setItem(key, text),
    remove: key => database.removeItem(key),
  };
}
