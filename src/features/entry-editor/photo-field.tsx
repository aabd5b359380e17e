import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredPhoto } from '@/features/photos/stored-photo';
import { useServiceContext } from '@/features/shared/app-state';
import { useServiceMutation } from '@/features/shared/use-service-mutation';
import { WriteErrorNotice } from '@/features/shared/write-error-notice';
import type { PhotoPickStatus, PhotoSource } from '@/platform/photo-picker';
import { deleteUnsavedPhoto, pickPhoto } from '@/services/photos/pick-photo';
import { runInBackground } from '@/services/run-in-background';
import { isStorageFullError } from '@/services/storage-full-error';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface PickNoticeProps {
  source: PhotoSource | undefined;
  status: PhotoPickStatus | undefined;
  error: Error | null;
}

/** Explains why the latest pick gave no photo. */
function PickNotice({ source, status, error }: PickNoticeProps): ReactElement | null {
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
  if (status === 'unavailable') return <Notice title={t`No camera is available`} />;
  if (status !== 'permission-denied') return null;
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
  onChange: (photoPath: string | null) => void;
}

export function PhotoField({ photoPath, onChange }: PhotoFieldProps): ReactElement {
  const { t } = useLingui();
  const context = useServiceContext();
  const navigation = useNavigation();
  const pick = useServiceMutation(
    pickPhoto,
    (result) => result.status === 'picked' && onChange(result.photoPath),
  );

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
            <Button
              variant="text"
              label={t`Remove`}
              accessibilityLabel={t`Remove photo`}
              onPress={() => onChange(null)}
              style={styles.removeButton}
            />
          )}
        </View>
      </Card>
      <PickNotice source={pick.variables} status={pick.data?.status} error={pick.error} />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9, borderRadius: RADIUS.field },
  removeButton: { marginStart: 'auto', paddingHorizontal: 6 },
});
