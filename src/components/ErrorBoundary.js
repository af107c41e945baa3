import {Component} from 'react';

class ErrorBoundary extends Component {
  state = {error: null};

  static getDerivedStateFromError(error) {
    return {error};
  }

  render() {
    const {Fallback, children} = this.props;
    const {error} = this.state;
    return error ? (
      <Fallback error={error} onReset={() => this.setState({error: null})} />
    ) : (
      children
    );
  }
}

export default ErrorBoundary;
