import { Image, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { FIXED } from "utils/theme";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** A photo that can be pinched, dragged and double-tapped, to check that the plate is legible. */
export default function Zoomable({ uri, label }: { uri: string; label: string }) {
  // The compiler would move the callbacks to where Reanimated no longer takes them for worklets.
  "use no memo";
  const scale = useSharedValue(1);
  const shift = useSharedValue({ x: 0, y: 0 });
  const box = useSharedValue({ width: 0, height: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));

  function within(x: number, y: number) {
    "worklet";
    const spare = (scale.get() - 1) / 2;
    const { width, height } = box.get();
    return {
      x: clamp(x, -width * spare, width * spare),
      y: clamp(y, -height * spare, height * spare),
    };
  }

  const drag = Gesture.Pan().onChange(({ changeX, changeY }) => {
    shift.set(within(shift.get().x + changeX, shift.get().y + changeY));
  });
  const moved = useAnimatedStyle(() => {
    const { x, y } = within(shift.get().x, shift.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  }, [scale, shift, box]);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View style={styles.frame} onLayout={({ nativeEvent }) => box.set(nativeEvent.layout)}>
        <Animated.View style={[styles.fill, moved]}>
          <Image
            source={{ uri }}
            alt={label}
            aria-label={label}
            resizeMode="contain"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden", backgroundColor: FIXED.black },
  fill: { flex: 1 },
});
