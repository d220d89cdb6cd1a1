import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { Touchable } from '../../../components/Touchable';
import { useDependencies } from '../../../dependencies/DependenciesContext';
import { useMediaFileLoader } from '../../../hooks/files';
import { useTheme } from '../../../theme';
import { useStyles } from '../styles';

interface PlayButtonProps {
  clipKey: string;
  clipTitle: string;
  isDisabled: boolean;
}

export function PlayButton({ clipKey, clipTitle, isDisabled }: PlayButtonProps) {
  const { t } = useTranslation('consultation');
  const styles = useStyles();
  const { colors } = useTheme();
  const { player } = useDependencies().device;
  const navigation = useNavigation();
  const loadMediaFile = useMediaFileLoader();
  const { showError } = useSnackbar();
  const [state, setState] = useState<'stopped' | 'loading' | 'playing'>('stopped');
  const isEnabledRef = useRef(false);

  useEffect(() => {
    isEnabledRef.current = !isDisabled;
    return () => {
      isEnabledRef.current = false;
    };
  }, [isDisabled]);

  async function playClip() {
    setState('loading');
    const { localName } = await loadMediaFile(clipKey);
    // The user may have left, or started to use the microphone, during the download.
    if (!isEnabledRef.current || !navigation.isFocused()) return setState('stopped');
    setState('playing');
    await player.play(localName, () => setState('stopped'));
  }

  function togglePlayback() {
    (state === 'playing' ? player.stop() : playClip()).catch((error: unknown) => {
      setState('stopped');
      showError(error);
    });
  }

  return (
    <Touchable
      aria-label={t(state === 'playing' ? 'clip.stop' : 'clip.play', { clip: clipTitle })}
      aria-busy={state === 'loading'}
      disabled={isDisabled || state === 'loading'}
      onPress={togglePlayback}
      style={styles.playButton}
    >
      {state === 'loading' ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon
          name={state === 'playing' ? 'stop-circle' : 'play-circle'}
          size={34}
          color={isDisabled ? 'textSecondary' : 'primary'}
        />
      )}
    </Touchable>
  );
}
