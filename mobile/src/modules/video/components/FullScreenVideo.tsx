import type { VideoSource } from '@muster/domain/connectors/videoSource';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { XIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { t } from '@/configs/translations';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { Zoomable } from '@/modules/attachments/components/Zoomable';
import { spacing } from '@/styles/theme';
import { goBack } from '@/utils/goBack';
import { videoColors } from '../palette';
import { ShowOnMapButton } from './ShowOnMapButton';
import { SourcePicture } from './SourcePicture';

export function FullScreenVideo({ source }: { source: VideoSource }): ReactElement {
  const isFocused = useIsFocused();
  useKeepAwake('video', isFocused);
  return (
    <SafeAreaView style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.screen}>
        <Zoomable>
          <SourcePicture source={source} fit="contain" />
        </Zoomable>
        <View style={styles.bar}>
          <IconButton icon={XIcon} color="onColor" label={t('common.close')} onPress={goBack} />
          <Text
            variant="rowTitle"
            role="heading"
            color="onColor"
            centered
            numberOfLines={2}
            style={styles.name}
          >
            {source.name}
          </Text>
          <ShowOnMapButton source={source} color="onColor" />
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: videoColors.fullScreen },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: videoColors.scrim,
  },
  name: { flex: 1 },
});
