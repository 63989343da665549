// What the app uses of @dr.pogodin/react-native-fs.
export const DocumentDirectoryPath = '/phone/Documents';
export const mkdir = jest.fn(async () => {});
