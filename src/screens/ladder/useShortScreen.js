import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 640;

/** Whether the header has to give up some room for the first tick to be in view. */
export const useShortScreen = () => useWindowDimensions().height < ROOMY_HEIGHT;
