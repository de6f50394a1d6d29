import {useWindowDimensions} from 'react-native';

const LEAST_ROOMY_WIDTH = 350;

/** A small phone, or large text. */
export const useIsCramped = () => {
    const {width, fontScale} = useWindowDimensions();
    return width / fontScale < LEAST_ROOMY_WIDTH;
};
