import {reloadAppAsync} from 'expo';
import PropTypes from 'prop-types';
import {Component} from 'react';
import {StyleSheet, View} from 'react-native';
import EmptyState from '@/components/EmptyState';
import {SPACE} from '@/constants/tokens';
import i18n from '@/locales';

/** Offers a reload when a screen fails to draw or to load. The queue is on the device, and survives it. */
class CrashGuard extends Component {
    state = {hasCrashed: false};

    static getDerivedStateFromError = () => ({hasCrashed: true});

    render() {
        if (!this.state.hasCrashed) return this.props.children;
        return (
            <View style={styles.page}>
                <EmptyState
                    icon="alert-circle-outline"
                    message={i18n.t('failures.crashed')}
                    actionLabel={i18n.t('common.reload')}
                    onAction={reloadAppAsync}
                />
            </View>
        );
    }
}

CrashGuard.propTypes = {children: PropTypes.node};

const styles = StyleSheet.create({page: {flex: 1, justifyContent: 'center', padding: SPACE.gutter}});

export default CrashGuard;
