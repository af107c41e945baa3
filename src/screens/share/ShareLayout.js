import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Screen from '../../components/Screen';
import Tile from '../../components/Tile';
import TileRow from '../../components/TileRow';
import WrappingAddress from '../../components/WrappingAddress';
import {useApplication} from '../../context/ApplicationContext';
import {useTheme} from '../../context/ThemeContext';
import {useToast} from '../../context/ToastContext';
import useAction from '../../hooks/useAction';
import {spacing} from '../../theme';
import LinkQrCode, {MAX_QR_SIZE} from './LinkQrCode';

/** Offers `link` as a QR code, by the share sheet and by copy. The children are its options. */
const ShareLayout = ({title, name, description, link, children}) => {
  const {t} = useTranslation();
  const {isShort} = useTheme();
  const {clipboard, share} = useApplication().services;
  const showToast = useToast();
  const runAction = useAction();

  const copyLink = () => {
    clipboard.setText(link);
    showToast(t('sharing.share.copied'));
  };

  return (
    <Screen title={title}>
      <View
        style={[styles.column, isShort ? styles.sideBySide : styles.stacked]}>
        <LinkQrCode link={link} label={t('sharing.share.qrLabel', {name})} />
        <View style={[styles.column, isShort && styles.fill]}>
          <View>
            <AppText variant="heading" align="center">
              {name}
            </AppText>
            <AppText color="secondaryText" align="center" maxScale={1.5}>
              <WrappingAddress text={description} />
            </AppText>
          </View>
          <TileRow>
            <Tile
              icon="share-variant"
              label={t('sharing.share.send')}
              onPress={() => runAction(() => share.shareText(link))}
            />
            <Tile
              icon="content-copy"
              label={t('sharing.share.copy')}
              onPress={copyLink}
            />
          </TileRow>
          {children}
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  column: {gap: spacing.md},
  stacked: {width: '100%', maxWidth: MAX_QR_SIZE, alignSelf: 'center'},
  sideBySide: {flexDirection: 'row', gap: spacing.xl},
  fill: {flex: 1},
});

export default ShareLayout;
