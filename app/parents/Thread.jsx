import PropTypes from 'prop-types';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import EmptyState from '@/components/EmptyState';
import Loaded from '@/components/Loaded';
import PagedList from '@/components/PagedList';
import {SPACE} from '@/constants/tokens';
import {useAccount} from '@/stores/session';
import Bubble from './Bubble';

const renderMessage = (message) => (
    <View style={styles.cell}>
        <Bubble message={message} />
    </View>
);

/** The newest message is at the bottom. The list is drawn upside down, so its empty state stays outside. */
const Thread = ({messages}) => {
    const {t} = useTranslation();
    const list = useRef(null);
    const userId = useAccount()?.user.id;
    const newest = messages.data?.[0];
    const justWritten = newest?.senderUserId === userId && newest?.id;
    useEffect(() => {
        if (justWritten) list.current?.scrollToOffset({offset: 0});
    }, [justWritten]);

    const empty = <EmptyState icon="chatbubble-outline" message={t('parents.noMessages')} />;
    if (newest)
        return (
            <PagedList
                ref={list}
                inverted
                tabIndex={0}
                contentContainerStyle={styles.list}
                query={messages}
                renderItem={renderMessage}
                empty={empty}
            />
        );
    return (
        <View style={styles.page}>
            <Loaded query={messages}>{() => empty}</Loaded>
        </View>
    );
};

Thread.propTypes = {messages: PropTypes.object.isRequired};

const styles = StyleSheet.create({
    page: {padding: SPACE.gutter},
    list: {paddingVertical: SPACE.small},
    cell: {paddingHorizontal: SPACE.gutter},
});

export default Thread;
