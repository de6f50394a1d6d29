import {getDocumentAsync} from 'expo-document-picker';
import {ImageManipulator} from 'expo-image-manipulator';
import {launchImageLibraryAsync} from 'expo-image-picker';
import {plantFile} from './fileSystem';

/** The next file picker gives these files, each `{name, mimeType?, content}`. */
export const willPickFiles = (files) =>
    getDocumentAsync.mockResolvedValueOnce({
        assets: files.map(({content, ...asset}) => ({...asset, uri: plantFile(content)})),
    });

/** The next call of `picker` gives one photo. Returns the manipulator's context; `render` stands in for its work. */
export const willPickPhoto = ({content, render, picker = launchImageLibraryAsync, ...asset}) => {
    const image = {release: jest.fn(), saveAsync: async () => ({uri: plantFile(content)})};
    const context = {resize: jest.fn(), release: jest.fn(), renderAsync: render ?? (async () => image)};
    picker.mockResolvedValueOnce({assets: [{uri: 'file:///library/photo', ...asset}]});
    ImageManipulator.manipulate.mockReturnValueOnce(context);
    return context;
};
