import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Attachments from '@/components/Attachments';
import Card from '@/components/Card';
import Column from '@/components/Column';
import Icon from '@/components/Icon';
import LinkedText from '@/components/LinkedText';
import Row from '@/components/Row';
import Section from '@/components/Section';

/** What each of a recurring task's days asks for. */
const RuleContent = ({group: {template, attachments}}) => {
    const {t} = useTranslation();
    return (
        <Section title={t('rules.content')}>
            <Card>
                {Boolean(template.description) && <LinkedText>{template.description}</LinkedText>}
                {template.subItems.map((text, index) => (
                    <Row key={index} gap="gap">
                        <Icon name="ellipse" size={6} tone="muted" />
                        <Column fills>
                            <LinkedText>{text}</LinkedText>
                        </Column>
                    </Row>
                ))}
                <Attachments files={attachments} />
                <AppText variant="small" tone="muted">
                    {`${t('editor.needs')}: ${t(`editor.needsOptions.${template.needs}`)}`}
                </AppText>
            </Card>
        </Section>
    );
};

RuleContent.propTypes = {group: PropTypes.object.isRequired};

export default RuleContent;
