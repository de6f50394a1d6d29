import PropTypes from 'prop-types';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {SPACE} from '@/constants/tokens';
import Button from './Button';
import Loaded, {hasData} from './Loaded';

/** A long list, for a Screen with `isScrolling={false}`. `query` comes from `usePages` or `useRead`. `gap` names a space. */
const PagedList = ({query, renderItem, empty, header, footer, gap = 'gap', ...rest}) => {
    const {t} = useTranslation();
    // Padding, not a gap: when a window's edge falls between two rows, FlatList finds neither and draws the whole list.
    const drawItem = useCallback(
        ({item}) => <View style={{paddingBottom: SPACE[gap]}}>{renderItem(item)}</View>,
        [renderItem, gap],
    );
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
            ListHeaderComponentStyle={{paddingBottom: SPACE[gap]}}
            ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
            ListFooterComponentStyle={{paddingTop: SPACE.small}}
            ListFooterComponent={
                query.hasMore ? (
                    <Button
                        variant="plain"
                        label={t('common.more')}
                        isBusy={query.isFetching}
                        onPress={query.loadMore}
                    />
                ) : (
                    footer || null
                )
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
    footer: PropTypes.node,
    gap: PropTypes.string,
};

const styles = StyleSheet.create({content: {padding: SPACE.gutter}});

export default PagedList;
