import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import Chip from '@/components/Chip';
import EmptyState from '@/components/EmptyState';
import PagedList from '@/components/PagedList';
import Row from '@/components/Row';
import Screen from '@/components/Screen';
import {concernsOf} from '@/domain/home';
import {MOST_ACCEPTED_AT_ONCE} from '@/domain/inputs/tasks';
import {useReviews} from '@/stores/home';
import ReviewCard from './ReviewCard';
import {useAccept} from './useAccept';

const idOf = (entry) => entry.report.id;

/** Every waiting report. A selection names reports that were listed, so one that arrives meanwhile is never in it. */
const Reviews = () => {
    const {t} = useTranslation();
    const reviews = useReviews();
    const entries = reviews.data ?? [];
    const [picked, setPicked] = useState([]);
    const [accept, isBusy] = useAccept();
    const selected = entries
        .map(idOf)
        .filter((id) => picked.includes(id))
        .slice(0, MOST_ACCEPTED_AT_ONCE);

    const select = useCallback(
        (id, isOn) => setPicked((before) => (isOn ? [...before, id] : before.filter((other) => other !== id))),
        [],
    );

    const routine = entries.filter((entry) => !concernsOf(entry).length);
    const groups = {
        ...(routine.length > 0 && routine.length < entries.length && {routine}),
        [reviews.hasMore ? 'listed' : 'all']: entries,
    };
    const band = (
        <Row wraps>
            {Object.entries(groups).map(([name, group]) => {
                const ids = group.map(idOf);
                const isOn = ids.length === selected.length && ids.every((id) => selected.includes(id));
                return (
                    <Chip
                        key={name}
                        role="checkbox"
                        isOn={isOn}
                        label={t(`reviews.select.${name}`, {count: ids.length})}
                        onPress={() => setPicked(isOn ? [] : ids)}
                    />
                );
            })}
        </Row>
    );
    const footer = (
        <Button
            label={selected.length ? t('reviews.acceptSelected', {count: selected.length}) : t('reviews.noneSelected')}
            isDisabled={!selected.length}
            isBusy={isBusy}
            onPress={() => accept(selected)}
        />
    );

    return (
        <Screen isScrolling={false} title={t('home.toReview')} {...(entries.length > 0 && {band, footer})}>
            <PagedList
                gap="small"
                query={reviews}
                keyExtractor={idOf}
                renderItem={(entry) => (
                    <ReviewCard entry={entry} isSelected={picked.includes(idOf(entry))} onSelect={select} />
                )}
                empty={<EmptyState icon="checkmark-done-outline" message={t('home.nothingToReview')} />}
            />
        </Screen>
    );
};

export default Reviews;
