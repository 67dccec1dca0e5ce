/** The testing library recognizes only iOS's native switch, so this renders Android's as that. */
import { createElement } from 'react';

function AndroidSwitch({ on, ...props }: { on: boolean }) {
  return createElement('RCTSwitch', { ...props, value: on });
}

module.exports = {
  __esModule: true,
  default: AndroidSwitch,
  Commands: { setNativeValue: () => {} },
};
