import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { AccessibilityInfo, ScrollView, Text, View } from "react-native";
import { GrowingList } from "../components/list/GrowingList";

// Each row is 100 tall, in a view of 600.

const mounted = new Set();
function Row({ index }) {
  return (
    <Text
      ref={() => {
        mounted.add(index);
        return () => mounted.delete(index);
      }}
    >
      {index}
    </Text>
  );
}
const rows = Array.from({ length: 200 }, (_, index) => ({
  key: `row ${index}`,
  node: <Row index={index} />,
  isAnchor: index % 10 === 0,
}));

const list = createRef();
const scrollTo = ScrollView.prototype.scrollTo;
const send = (name, y = 0) =>
  fireEvent(screen.getByTestId("list"), name, { nativeEvent: { contentOffset: { y } } });
const show = () => render(<GrowingList ref={list} rows={rows} firstCount={3} />);

beforeEach(() => {
  scrollTo.mockClear();
  View.prototype.getBoundingClientRect = function () {
    const index = this.props.children?.props.index ?? ("testID" in this.props ? mounted.size : 0);
    return { top: 100 * index, height: 100 };
  };
});

test("it fills the view, and stays well ahead of a reader without ever scrolling", async () => {
  await show();
  expect(mounted.size).toBe(9);
  await send("scrollBeginDrag");
  for (const y of [400, 1800, 3200, 2000, 0]) {
    expect(100 * mounted.size).toBeGreaterThan(y + 600);
    await send("scroll", y);
    await send("contentSizeChange");
  }
  expect(mounted.size).toBe(54);
  expect(scrollTo).not.toHaveBeenCalled();
});

test("a jump that stops short is repeated until it has landed", async () => {
  await show();
  await act(() => list.current.jumpTo("row 50"));
  await send("scroll", 300);
  scrollTo.mockClear();
  await send("contentSizeChange");
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 5000, animated: false });

  await send("scroll", 5000);
  scrollTo.mockClear();
  await send("scroll", 4000);
  await send("contentSizeChange");
  expect(scrollTo).not.toHaveBeenCalled();
});

test("a drag ends a jump that has not landed", async () => {
  await show();
  await act(() => list.current.jumpTo("row 50"));
  scrollTo.mockClear();
  await send("scrollBeginDrag");
  await send("contentSizeChange");
  expect(scrollTo).not.toHaveBeenCalled();
});

test("a screen reader gets every row", async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  await show();
  expect(mounted.size).toBe(200);
});
