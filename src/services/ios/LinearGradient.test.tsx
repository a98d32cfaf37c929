import { render, screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { LinearGradient } from './LinearGradient';

test('draws the colours from top to bottom', () => {
  render(<LinearGradient colors={['#2ed373', '#0a0b0b']} locations={[0, 0.4]} />);

  expect(screen.root.props).toMatchObject({
    colors: [processColor('#2ed373'), processColor('#0a0b0b')],
    locations: [0, 0.4],
    startPoint: { x: 0.5, y: 0 },
    endPoint: { x: 0.5, y: 1 },
  });
});

test('takes no touches', () => {
  render(<LinearGradient colors={['#2ed373', '#0a0b0b']} />);

  expect(screen.root).toHaveProp('pointerEvents', 'none');
});
