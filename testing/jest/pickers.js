import {getDocumentAsync} from 'expo-document-picker';
import {ImageManipulator} from 'expo-image-manipulator';
import {launchImageLibraryAsync} from 'expo-image-picker';
import {Platform} from 'react-native';
import {plantDocument, plantFile, plantOutside} from './fileSystem';

/** The next file picker gives these files, each `{name, mimeType?, content}`, where Expo Go leaves them. */
export const willPickFiles = (files) =>
    getDocumentAsync.mockImplementationOnce(async ({copyToCacheDirectory = true}) => {
        const [copied, original] =
            Platform.OS === 'android' ? [plantOutside, plantDocument] : [plantFile, plantOutside];
        const plant = copyToCacheDirectory ? copied : original;
        return {
            assets: files.map(({content, ...asset}) => ({
                size: Buffer.byteLength(content),
                ...asset,
                uri: plant(content),
            })),
        };
    });

/** The next call of `picker` gives one photo. Returns the manipulator's image; `render` stands in for its work. */
export const willPickPhoto = ({content, render, picker = launchImageLibraryAsync, ...asset}) => {
    const image = {release: jest.fn(), saveAsync: jest.fn(async () => ({uri: plantFile(content)}))};
    picker.mockResolvedValueOnce({assets: [{uri: 'file:///library/photo', ...asset}]});
    ImageManipulator.manipulate.mockReturnValueOnce({release: jest.fn(), renderAsync: render ?? (async () => image)});
    return image;
};
