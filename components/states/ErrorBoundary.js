import {Component} from 'react';
import {ErrorFallback} from './ErrorFallback';

/** Passes a render error to `onError` and shows a fallback that can remount its children. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (this.state.hasError) {
      return <ErrorFallback onRetry={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}
