import { useState } from 'react';
import { Image, View } from 'react-native';

import { RowTexts } from '../../../components/text/RowTexts';
import { Text } from '../../../components/text/Text';
import { radii, sizes, spacing } from '../../../themes/metrics';
import { createThemedStyles } from '../../../themes/theme';
import { getInitials } from '../../../utils/initials';

interface PersonRowProps {
  name: string;
  description: string;
  photoUrl?: string | null;
}

/** A speaker or a participant. Initials stand in for a missing or unreachable photo. */
export function PersonRow({ name, description, photoUrl }: PersonRowProps) {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<string>();

  return (
    <View accessible style={styles.row}>
      <View aria-hidden style={styles.avatar}>
        {photoUrl && photoUrl !== failedUrl ? (
          <Image
            source={{ uri: photoUrl }}
            onError={() => setFailedUrl(photoUrl)}
            style={styles.photo}
          />
        ) : (
          <Text
            variant="buttonCompact"
            color="success"
            allowFontScaling={false}
          >
            {getInitials(name)}
          </Text>
        )}
      </View>
      <RowTexts label={name} description={description} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.successBackground,
  },
  photo: { width: '100%', height: '100%' },
}));
