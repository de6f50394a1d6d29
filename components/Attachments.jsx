import PropTypes from 'prop-types';
import {Suspense, useState} from 'react';
import Column from './Column';
import FileRow from './FileRow';
import {PhotoViewer} from './lazyParts';
import Row from './Row';
import Tap from './Tap';
import Thumbnail from './Thumbnail';

/** A report's files. Photos open full screen; with `onRemove` or `isQueued` each has a row of its own. */
const Attachments = ({files, isQueued = false, onRemove}) => {
    const [shown, setShown] = useState(null);
    const photos = files.filter((file) => file.kind === 'image');
    const hasGrid = !onRemove && !isQueued && photos.length > 0;
    if (!files.length) return null;

    return (
        <Column gap="small">
            {hasGrid && (
                <Row wraps>
                    {photos.map((photo) => (
                        <Tap key={photo.id} aria-label={photo.name} onPress={() => setShown(photo)}>
                            <Thumbnail file={photo} size={88} />
                        </Tap>
                    ))}
                </Row>
            )}
            {files
                .filter((file) => !hasGrid || file.kind !== 'image')
                .map((file) => (
                    <FileRow
                        key={file.id}
                        file={file}
                        isQueued={isQueued}
                        onPress={file.kind === 'image' ? () => setShown(file) : undefined}
                        onRemove={onRemove && (() => onRemove(file))}
                    />
                ))}
            {shown && (
                <Suspense>
                    <PhotoViewer photos={photos} firstId={shown.id} onClose={() => setShown(null)} />
                </Suspense>
            )}
        </Column>
    );
};

Attachments.propTypes = {files: PropTypes.array.isRequired, isQueued: PropTypes.bool, onRemove: PropTypes.func};

export default Attachments;
