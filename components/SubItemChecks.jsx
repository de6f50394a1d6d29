import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {queueCheck} from '@/stores/outbox';
import Checkbox from './Checkbox';
import Icon from './Icon';

/** `task` has the queue laid over it. */
const SubItemChecks = ({task, isEditable, most = Infinity}) => {
    const {t} = useTranslation();
    const marker = (
        <View role="img" aria-label={t('status.pending')}>
            <Icon name="time-outline" size={18} tone="warning" />
        </View>
    );
    return (
        <View>
            {task.subItems.slice(0, most).map((item) => (
                <Checkbox
                    key={item.id}
                    label={item.text}
                    value={item.checked}
                    isDisabled={!isEditable}
                    trailing={task.pendingIds?.includes(item.id) && marker}
                    onChange={(checked) => queueCheck(task, item.id, checked)}
                />
            ))}
        </View>
    );
};

SubItemChecks.propTypes = {
    task: PropTypes.object.isRequired,
    isEditable: PropTypes.bool.isRequired,
    most: PropTypes.number,
};

export default SubItemChecks;
