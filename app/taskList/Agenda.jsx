import PropTypes from 'prop-types';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import Column from '@/components/Column';
import Spinner from '@/components/Spinner';
import {NEAREST, SO_FAR, useTaskList} from '@/stores/taskList';
import TaskRows from './TaskRows';
import {useDayRows, withDays} from './useDayRows';

/** Every day's tasks, opened at today: earlier days follow, and the coming ones lie above. */
const Agenda = ({filters, empty, onShowUpcoming}) => {
    const {t} = useTranslation();
    const list = useRef(null);
    const hasOpened = useRef(false);
    const nearest = useTaskList({...filters, ...NEAREST});
    const soFar = useTaskList({...filters, ...SO_FAR});
    const drawRow = useDayRows(filters);
    // The list can be scrolled to today only once the rows above and below it are there.
    if ([nearest, soFar].some(({data, error}) => !data && !error)) return <Spinner />;

    const coming = withDays([...(nearest.data ?? [])].reverse());
    const handleLayout = ({nativeEvent: {layout}}) => {
        if (!hasOpened.current) list.current?.scrollToOffset({offset: layout.height, animated: false});
        hasOpened.current = true;
    };
    const header = (
        <Column gap="small" onLayout={handleLayout}>
            {nearest.hasMore && <Button variant="plain" label={t('taskList.allUpcoming')} onPress={onShowUpcoming} />}
            {coming.map(drawRow)}
        </Column>
    );

    return <TaskRows ref={list} filters={{...filters, ...SO_FAR}} header={header} empty={!coming.length && empty} />;
};

Agenda.propTypes = {
    filters: PropTypes.object.isRequired,
    empty: PropTypes.node.isRequired,
    onShowUpcoming: PropTypes.func.isRequired,
};

export default Agenda;
