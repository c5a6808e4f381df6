import {Component} from 'react';
import {onFirstUse} from '../components/layout/onFirstUse';

const Mishap = onFirstUse(() => require('./Mishap'));

/** A page that throws shows a way back to Today. */
export default class PageGuard extends Component {
  state = {hasThrown: false};

  static getDerivedStateFromError() {
    return {hasThrown: true};
  }

  render() {
    return this.state.hasThrown ? <Mishap /> : this.props.children;
  }
}
