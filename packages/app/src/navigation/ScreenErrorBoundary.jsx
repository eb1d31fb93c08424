// Confines a rendering error to its screen, so that navigation and playback keep working.
import { Component } from 'react'
import { StatusMessage } from '../components/StatusMessage.jsx'
import { goBack } from './actions.js'

export class ScreenErrorBoundary extends Component {
  state = { error: null }

  static getDerivedStateFromError(error) {
    return { error }
  }

  handleGoBack = () => {
    goBack()
    this.setState({ error: null })
  }

  render() {
    if (!this.state.error) return this.props.children
    return (
      <StatusMessage
        icon="alert-circle"
        title="Pleat couldn’t show this screen"
        message={this.state.error.message}
        action={{ label: 'Go back', onPress: this.handleGoBack }}
      />
    )
  }
}
