import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredPhoto } from '@/features/photos/stored-photo';
import { useServiceContext } from '@/features/shared/app-state';
import { WriteErrorNotice } from '@/features/shared/write-error-notice';
import type { PhotoSource } from '@/platform/photo-picker';
import { deleteUnsavedPhoto, type PhotoPickResult } from '@/services/photos/pick-photo';
import { runInBackground } from '@/services/run-in-background';
import { isStorageFullError } from '@/services/storage-errors';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

type PhotoPick = UseMutationResult<PhotoPickResult, Error, PhotoSource>;

/** Explains why the latest pick gave no photo. */
function PickNotice({ pick: { variables: source, data, error } }: { pick: PhotoPick }): ReactElement | null {
  const { t } = useLingui();
  const { lifecycle } = useServiceContext().platform;
  if (isStorageFullError(error)) return <WriteErrorNotice error={error} />;
  if (error)
    return (
      <Notice
        tone="error"
        title={t`Couldn't add this photo`}
        description={t`Try again, or choose another one.`}
      />
    );
  if (data?.status === 'unavailable') return <Notice title={t`No camera is available`} />;
  if (data?.status !== 'permission-denied') return null;
  return (
    <Notice
      icon="lock-outline"
      title={source === 'camera' ? t`Camera access is off` : t`Photo access is off`}
      description={t`Allow it to add a photo. Your photos stay on this phone.`}
      action={{
        label: t`Open settings`,
        onPress: () => runInBackground('open system settings', () => lifecycle.openSystemSettings()),
      }}
    />
  );
}

interface PhotoFieldProps {
  photoPath: string | null;
  pick: PhotoPick;
  onRemove: () => void;
}

export function PhotoField({ photoPath, pick, onRemove }: PhotoFieldProps): ReactElement {
  const { t } = useLingui();
  const context = useServiceContext();
  const navigation = useNavigation();

  // A new photo leaves the form when it is replaced or removed, or when the editor closes.
  useEffect(() => {
    if (!photoPath) return;
    return () => void runInBackground('delete unsaved photo', () => deleteUnsavedPhoto(context, photoPath));
  }, [context, photoPath]);

  const getPickProps = (
    source: PhotoSource,
  ): { disabled: boolean; isLoading: boolean; onPress: () => void } => ({
    disabled: pick.isPending,
    isLoading: pick.isPending && pick.variables === source,
    onPress: () => pick.mutate(source),
  });

  return (
    <>
      <Card>
        {photoPath ? (
          <Touchable
            aria-label={t`View photo`}
            onPress={() => navigation.navigate('PhotoViewer', { photoPath })}
          >
            <StoredPhoto photoPath={photoPath} style={styles.photo} />
          </Touchable>
        ) : (
          <Text variant="caption" tone="secondaryText">{t`Photo`}</Text>
        )}
        <View style={layout.wrap}>
          <Button variant="secondary" icon="camera-outline" label={t`Camera`} {...getPickProps('camera')} />
          <Button variant="secondary" icon="image-outline" label={t`Gallery`} {...getPickProps('gallery')} />
          {photoPath && (
            <View style={styles.removeButton}>
              <IconButton icon="trash-can-outline" label={t`Remove photo`} onPress={onRemove} />
            </View>
          )}
        </View>
      </Card>
      <PickNotice pick={pick} />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9, borderRadius: RADIUS.field },
  removeButton: { marginStart: 'auto' },
});
