import { type ReactElement, type Ref, useState } from 'react';
import { FlatList, type LayoutRectangle, StyleSheet, View } from 'react-native';

type PhotoPagerProps = {
  listRef?: Ref<FlatList<string>>;
  photoUrls: string[];
  /** The page to open on, also after a change of size. */
  index: number;
  onIndexChange: (index: number) => void;
  renderPhoto: (photoUrl: string, index: number) => ReactElement;
};

/** Fills its parent with one photo a page. Only the open page and its neighbors are mounted. */
export function PhotoPager({
  listRef,
  photoUrls,
  index,
  onIndexChange,
  renderPhoto,
}: PhotoPagerProps) {
  const [page, setPage] = useState<LayoutRectangle & { initialIndex: number }>();

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setPage({ ...nativeEvent.layout, initialIndex: index })}
    >
      {page && page.width > 0 && (
        <FlatList
          key={page.width}
          ref={listRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          tabIndex={0}
          data={photoUrls}
          keyExtractor={(photoUrl) => photoUrl}
          initialScrollIndex={Math.min(page.initialIndex, photoUrls.length - 1)}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_data, itemIndex) => ({
            index: itemIndex,
            length: page.width,
            offset: itemIndex * page.width,
          })}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            onIndexChange(Math.max(0, Math.round(nativeEvent.contentOffset.x / page.width)))
          }
          renderItem={(item) => (
            <View style={{ width: page.width, height: page.height }}>
              {renderPhoto(item.item, item.index)}
            </View>
          )}
        />
      )}
    </View>
  );
}
