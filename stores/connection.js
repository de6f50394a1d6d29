import {create} from 'zustand';

export const useConnection = create(() => ({isOnline: true}));

export const setOnline = (isOnline) => {
    if (isOnline !== useConnection.getState().isOnline) useConnection.setState({isOnline});
};

export const useIsOnline = () => useConnection((state) => state.isOnline);
