import PropTypes from 'prop-types';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {SPACE} from '@/constants/tokens';
import Button from './Button';
import Loaded, {hasData} from './Loaded';

/** A long list, for a Screen with `isScrolling={false}`. `query` comes from `usePages` or `useRead`. */
const PagedList = ({query, renderItem, empty, header, ...rest}) => {
    const {t} = useTranslation();
    const drawItem = useCallback(({item}) => renderItem(item), [renderItem]);
    return (
        <FlatList
            data={hasData(query) ? query.data : []}
            renderItem={drawItem}
            dataSet={{list: ''}}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            initialNumToRender={8}
            maxToRenderPerBatch={2}
            windowSize={4}
            onEndReached={query.loadMore}
            onEndReachedThreshold={2}
            ListHeaderComponent={header}
            ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
            ListFooterComponent={
                query.hasMore ? (
                    <Button
                        variant="plain"
                        label={t('common.more')}
                        isBusy={query.isFetching}
                        onPress={query.loadMore}
                    />
                ) : null
            }
            {...rest}
        />
    );
};

PagedList.propTypes = {
    query: PropTypes.object.isRequired,
    renderItem: PropTypes.func.isRequired,
    empty: PropTypes.node.isRequired,
    header: PropTypes.element,
};

const styles = StyleSheet.create({content: {padding: SPACE.gutter, gap: SPACE.gap}});

export default PagedList;
