import Toast from "react-native-simple-toast";

export const showToast = (text: string): void => Toast.show(text, Toast.LONG);
