import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Column from '@/components/Column';
import Row from '@/components/Row';
import {useAction} from '@/helpers/useAction';
import {useAccount} from '@/stores/session';
import {switchAcademy} from '@/stores/signIn';
import {confirmLeaving} from './confirmLeaving';

const AcademyRow = ({academy}) => {
    const {t} = useTranslation();
    const {id, name, role, status, unread} = academy;
    const isOpen = useAccount().academy.id === id;
    const [change, isBusy] = useAction(async () => {
        if (await confirmLeaving({message: t('more.academies.unsentNote'), label: t('more.academies.switchAnyway')}))
            await switchAcademy(id);
    });
    const facts = [
        status === 'active' ? t(`common.${role}`) : t(`more.academies.${status}`),
        unread > 0 && !isOpen && t('more.academies.unread', {count: unread}),
    ];

    return (
        <Card role="group" aria-label={name}>
            <Row gap="gap">
                <Column fills gap="none">
                    <AppText variant="strong">{name}</AppText>
                    <AppText variant="small" tone="muted">
                        {facts.filter(Boolean).join(' · ')}
                    </AppText>
                </Column>
                {isOpen ? (
                    <Badge tone="success" icon="checkmark" label={t('more.academies.open')} />
                ) : (
                    <Button
                        isCompact
                        variant="secondary"
                        label={t('more.academies.switch')}
                        spokenLabel={t('more.academies.switchTo', {name})}
                        isBusy={isBusy}
                        onPress={change}
                    />
                )}
            </Row>
        </Card>
    );
};

AcademyRow.propTypes = {academy: PropTypes.object.isRequired};

export default AcademyRow;
