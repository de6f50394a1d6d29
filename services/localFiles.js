/** Picked files, kept on the phone until their report is sent. iOS moves the folder on updates, so only ids are stored. */
import {Directory, File, Paths} from 'expo-file-system';
import {Failure} from './failure';

const fileOf = (id) => new File(Paths.document, 'outbox', id);

/** Gives the size of what it kept. */
export const keep = async (id, uri) => {
    new Directory(Paths.document, 'outbox').create({idempotent: true});
    await new File(uri).copy(fileOf(id));
    return fileOf(id).size;
};

export const uriOf = async (id) => {
    const file = fileOf(id);
    if (!file.exists) throw new Failure('file_lost');
    return file.uri;
};

export const formWith = async ({id}) => {
    const form = new FormData();
    form.append('file', {uri: await uriOf(id), name: id, type: 'application/octet-stream'});
    return form;
};

export const discard = async (id) => {
    const file = fileOf(id);
    if (file.exists) file.delete();
};
