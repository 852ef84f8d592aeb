export const spreadsheetPicker = {};
