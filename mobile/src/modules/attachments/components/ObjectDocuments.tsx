import {
  attachmentPath,
  DOCUMENT_TYPE,
  type ObjectDocument,
} from '@muster/domain/objects/attachment';
import { objectRecords, type MapObject } from '@muster/domain/objects/mapObject';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { FilePdfIcon, TrashIcon } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { Tappable } from '@/components/ui/Tappable';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import { showToast } from '@/components/ui/Toasts';
import { t } from '@/configs/translations';
import { useServices } from '@/hooks/useServices';
import { CallFailure } from '@/services/failure';
import type { Local } from '@/store/records';
import { radius, spacing, themed, useColors } from '@/styles/theme';
import { joinParts } from '@/utils/joinParts';
import { findFile } from '../findFile';
import { formatSize } from '../formatSize';
import { useRemoveAttachment } from '../hooks/useRemoveAttachment';

interface Props {
  object: MapObject;
  document: Local<ObjectDocument>;
}

function DocumentCard({ object, document }: Props): ReactElement {
  const { id, name, bytes, pendingLocal } = document;
  const services = useServices();
  const styles = useStyles();
  const colors = useColors();
  const remove = useRemoveAttachment(object, 'documents', document);
  const opening = useMutation({
    async mutationFn() {
      const file = { path: attachmentPath(object.id, 'documents', id), name, type: DOCUMENT_TYPE };
      const owner = { kind: objectRecords, id: object.id, listedAs: { field: 'documents', id } };
      await services.device.files.view(await findFile(services, file, owner));
    },
    onError(error) {
      const reason = error instanceof CallFailure ? 'documentUnreachable' : 'noViewer';
      showToast(t(`attachments.${reason}`), { tone: 'danger' });
    },
  });

  return (
    <View style={styles.card}>
      <Tappable
        aria-label={name}
        disabled={opening.isPending}
        onPress={() => opening.mutate()}
        style={styles.open}
      >
        <IconTile icon={FilePdfIcon} color="action" />
        <TitleAndDetail
          title={name}
          detail={joinParts(
            t('attachments.pdf'),
            formatSize(bytes),
            pendingLocal && t('common.pending'),
          )}
        />
        {opening.isPending && <ActivityIndicator color={colors.action} />}
      </Tappable>
      {remove && (
        <IconButton
          icon={TrashIcon}
          color="muted"
          label={t('attachments.removeNamed', { name })}
          onPress={() =>
            remove(t('attachments.removeDocumentTitle', { name, title: object.title }))
          }
        />
      )}
    </View>
  );
}

export function ObjectDocuments({ object }: { object: MapObject }): ReactElement[] {
  return (object.documents ?? []).map((document) => (
    <DocumentCard key={document.id} object={object} document={document} />
  ));
}

const useStyles = themed((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
  },
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
}));
