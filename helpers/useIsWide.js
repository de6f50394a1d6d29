import {useWindowDimensions} from 'react-native';
import {SIZE} from '@/constants/tokens';

/** Whether the window has room for two columns. */
export const useIsWide = () => useWindowDimensions().width >= SIZE.twoColumns;
