import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Column from '@/components/Column';
import Fact from '@/components/Fact';
import {SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {describeContract} from '@/domain/contracts';

/** The words of the PDF at a size that a phone can read. Android and mobile browsers show no PDF in a page. */
const ContractPreview = ({contract}) => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    const {title, opening, clauses, closing, parties} = describeContract(contract);
    return (
        <Card role="region" aria-label={t('contracts.preview')} style={styles.paper}>
            <AppText role="heading" aria-level={2} variant="sheet" style={styles.title}>
                {title}
            </AppText>
            <AppText selectable>{opening}</AppText>
            {clauses.map(({heading, body}) => (
                <Column key={heading} gap="tiny">
                    <AppText role="heading" aria-level={3} variant="strong">
                        {heading}
                    </AppText>
                    <AppText selectable>{body}</AppText>
                </Column>
            ))}
            <AppText selectable>{closing}</AppText>
            <Column gap="small" style={styles.parties}>
                {parties.map(({label, name}) => (
                    <Fact key={label} label={label} value={name} />
                ))}
            </Column>
        </Card>
    );
};

ContractPreview.propTypes = {contract: PropTypes.object.isRequired};

const makeStyles = (colors) =>
    StyleSheet.create({
        paper: {padding: SPACE.gutter, gap: SPACE.card},
        title: {textAlign: 'center'},
        parties: {paddingTop: SPACE.card, borderTopWidth: 1, borderColor: colors.border},
    });

export default ContractPreview;
