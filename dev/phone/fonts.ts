import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import boldUrl from '../../assets/fonts/Inter-Bold.ttf';
import mediumUrl from '../../assets/fonts/Inter-Medium.ttf';
import regularUrl from '../../assets/fonts/Inter-Regular.ttf';
import semiBoldUrl from '../../assets/fonts/Inter-SemiBold.ttf';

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
