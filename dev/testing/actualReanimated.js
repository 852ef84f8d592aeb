// expo-router's testing library loads Reanimated's mock, which lacks APIs that the app uses.
module.exports = jest.requireActual('react-native-reanimated');
