import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { layout } from './layout';

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <SafeAreaView style={layout.fill}>
        <ScrollView contentContainerStyle={[layout.column, styles.content]}>
          <Card>
            <EmptyState
              glyph={TriangleAlert}
              tone="negative"
              title="Something went wrong"
              message="The days you have saved are still on this phone."
            >
              <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
            </EmptyState>
          </Card>
        </ScrollView>
      </SafeAreaView>
    );
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
