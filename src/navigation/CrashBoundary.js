import { QueryClientContext } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../components/common/Card';
import { EmptyNotice } from '../components/common/EmptyNotice';

/** Offers a restart when a screen throws. React has no hook for this, so it is a class. */
export class CrashBoundary extends Component {
    static contextType = QueryClientContext;

    state = { crashed: false };

    static getDerivedStateFromError() {
        return { crashed: true };
    }

    componentDidCatch() {
        SplashScreen.hide();
    }

    restart = () => {
        // Cached data may be the cause, and would then crash every start.
        this.context.removeQueries({ type: 'inactive' });
        this.props.onRestart();
        this.setState({ crashed: false });
    };

    render() {
        if (!this.state.crashed) return this.props.children;
        return (
            <Card style={styles.page}>
                <EmptyNotice
                    icon="bandage-outline"
                    title="Something went wrong"
                    message="Turnout hit a problem. Your plans are safe."
                    action={{ label: 'Restart', onPress: this.restart }}
                />
            </Card>
        );
    }
}

const styles = StyleSheet.create({
    page: { flex: 1, borderRadius: 0 },
});
