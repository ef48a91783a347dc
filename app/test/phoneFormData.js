// Jest has Node's FormData, which turns a phone's `{ uri, name, type }` part into text. This is the one that a phone has.
const { installFormDataPatch } = jest.requireActual("expo/src/winter/FormData");

global.FormData = jest.requireActual("react-native/Libraries/Network/FormData").default;
installFormDataPatch(FormData);
