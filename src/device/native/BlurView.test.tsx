import {render, screen} from '@testing-library/react-native';
import {setPlatform} from '../../../test/support/setPlatform';
import {BlurView} from './BlurView';

test.each([
  ['ios', 'BlurView'],
  ['android', 'View'],
])('on %s, it renders a native %s that ignores touches', (os, expectedType) => {
  setPlatform(os);

  render(<BlurView amount={6} />);

  expect(screen.toJSON()).toMatchObject({
    type: expectedType,
    props: {pointerEvents: 'none'},
  });
});
