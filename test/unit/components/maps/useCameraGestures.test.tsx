import { renderHook } from '@testing-library/react-native';
import { useCameraGestures } from '../../../../src/components/maps/useCameraGestures';
import { toScreenPoint } from '../../../../src/domain/map/projection';
import { buildViewport } from '../../../mapBuilders';
import { advanceTime } from '../../../renderApp';

const viewport = buildViewport([0, 0], 3);

const renderGestures = () => {
  jest.useFakeTimers();
  const callbacks = { onCameraChange: jest.fn(), onMapPress: jest.fn() };
  const { result } = renderHook(() =>
    useCameraGestures({ viewport, ...callbacks }),
  );
  const [pan, pinch] = result.current.moveGesture
    .toGestureArray()
    .map(
      gesture => gesture.handlers as Record<string, (event: object) => void>,
    );
  return { ...callbacks, pan, pinch };
};

it('reports nothing to React during a drag', async () => {
  const { pan, onCameraChange } = renderGestures();

  pan.onChange({ changeX: 50, changeY: 0 });
  await advanceTime();

  expect(onCameraChange).not.toHaveBeenCalled();
});

it.each([
  { velocityX: 0, expectedDistancePx: 50 },
  { velocityX: 1500, expectedDistancePx: 350 },
])(
  'moves $expectedDistancePx px for a drag of 50 px that ends at $velocityX px/s',
  async ({ velocityX, expectedDistancePx }) => {
    const { pan, onCameraChange } = renderGestures();

    pan.onChange({ changeX: 50, changeY: 0 });
    pan.onEnd({ velocityX, velocityY: 0 });
    await advanceTime();

    const [camera] = onCameraChange.mock.lastCall;
    const { x } = toScreenPoint(viewport, { ...viewport, ...camera });
    expect(x - viewport.width / 2).toBeCloseTo(expectedDistancePx);
  },
);

it('zooms in by one level for a pinch to twice the size', async () => {
  const { pinch, onCameraChange } = renderGestures();

  pinch.onChange({ scaleChange: 2, focalX: 200, focalY: 350 });
  pinch.onEnd({});
  await advanceTime();

  expect(onCameraChange).toHaveBeenCalledWith({ x: 0.5, y: 0.5, zoom: 4 });
});
