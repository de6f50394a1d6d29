import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import TabBar from '@/components/TabBar';
import {MenuContext} from '@/context/menu';
import {useHome} from '@/stores/home';
import {useIsDirector} from '@/stores/session';
import {useTaskListKept} from '@/stores/taskList';

const Tab = createBottomTabNavigator();

const countToReview = (home) => home.toReviewCount;
const drawBar = (props) => <TabBar {...props} />;

const TabNavigator = ({tabs, menu}) => {
    const {t} = useTranslation();
    const {data: toReview} = useHome({enabled: useIsDirector(), select: countToReview});
    useTaskListKept();
    return (
        <MenuContext value={menu}>
            <Tab.Navigator screenOptions={{headerShown: false}} tabBar={drawBar}>
                {tabs.map(({name, component, tab}) => (
                    <Tab.Screen
                        key={name}
                        name={name}
                        component={component}
                        options={{title: t(tab.label), icon: tab.icon, count: name === 'Home' ? toReview : 0}}
                    />
                ))}
            </Tab.Navigator>
        </MenuContext>
    );
};

TabNavigator.propTypes = {tabs: PropTypes.array.isRequired, menu: PropTypes.array.isRequired};

export default TabNavigator;
