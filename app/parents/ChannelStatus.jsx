import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Column from '@/components/Column';
import IconButton from '@/components/IconButton';
import Loaded from '@/components/Loaded';
import Row from '@/components/Row';
import Section from '@/components/Section';
import {useAction} from '@/helpers/useAction';
import {showBanner} from '@/stores/feedback';
import {copyText} from '@/stores/files';
import {useChannels} from '@/stores/parents';
import StatusLine from './StatusLine';

const LOOKS = {
    working: {tone: 'success', icon: 'checkmark'},
    failing: {tone: 'error', icon: 'alert-circle'},
    off: {tone: 'muted'},
};

/** Which channels work, and the id by which the server's settings name this academy. */
const ChannelStatus = ({academyId}) => {
    const {t} = useTranslation();
    const channels = useChannels();
    const [copy] = useAction(async () => (await copyText(academyId)) && showBanner({title: t('common.copied')}));

    return (
        <Section title={t('channels.title')}>
            <Loaded query={channels}>
                {(states) => (
                    <Card>
                        {Object.entries(states).map(([name, {status, failure}]) => (
                            <StatusLine key={name} label={t(`channels.${name}`)} failure={failure}>
                                <Badge {...LOOKS[status]} label={t(`channels.status.${status}`)} />
                            </StatusLine>
                        ))}
                        <Button
                            variant="plain"
                            isCompact
                            label={t('channels.check')}
                            isBusy={channels.isFetching}
                            onPress={channels.refetch}
                        />
                    </Card>
                )}
            </Loaded>
            <Card>
                <Row>
                    <Column fills gap="tiny">
                        <AppText variant="label">{t('channels.academyId')}</AppText>
                        <AppText selectable variant="small">
                            {academyId}
                        </AppText>
                    </Column>
                    <IconButton icon="copy-outline" tone="accent" label={t('channels.copyId')} onPress={copy} />
                </Row>
                <AppText variant="small" tone="muted">
                    {t('channels.note')}
                </AppText>
            </Card>
        </Section>
    );
};

ChannelStatus.propTypes = {academyId: PropTypes.string.isRequired};

export default ChannelStatus;
