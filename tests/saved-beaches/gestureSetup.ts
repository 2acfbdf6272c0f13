import { ScrollView } from 'react-native';

// Metro bundles this component's source, in which Babel turns every gesture callback into a worklet.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// Reanimated follows a scroll view by its native tag, which React Native's mock lacks.
ScrollView.prototype.getScrollableNode = () => 1;
