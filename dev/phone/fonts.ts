import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import boldUrl from '../../assets/fonts/Inter-Bold.ttf?url';
import mediumUrl from '../../assets/fonts/Inter-Medium.ttf?url';
import regularUrl from '../../assets/fonts/Inter-Regular.ttf?url';
import semiBoldUrl from '../../assets/fonts/Inter-SemiBold.ttf?url';

const FONT_URLS = {
  'Inter-Regular': regularUrl,
  'Inter-Medium': mediumUrl,
  'Inter-SemiBold': semiBoldUrl,
  'Inter-Bold': boldUrl,
  MaterialDesignIcons: iconFontUrl,
};

/** Registers the fonts under the names that the native projects link them by. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) => {
      // The full weight range stops the browser from synthesising bold.
      const font = new FontFace(family, `url(${url})`, { weight: '1 1000' });
      document.fonts.add(await font.load());
    }),
  );
}
