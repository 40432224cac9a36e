package app.volvelle.widgets;

import android.content.Context;
import android.content.Intent;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;
import android.net.Uri;
import android.os.ParcelFileDescriptor;
import com.reactnativeandroidwidget.RNWidgetImageProvider;
import java.io.FileNotFoundException;

/** Serves the widgets' bitmaps only to the default launcher and to the system's own widget hosts. */
public class LauncherImageProvider extends RNWidgetImageProvider {
  @Override
  public ParcelFileDescriptor openFile(Uri uri, String mode) throws FileNotFoundException {
    if (!isCallerWidgetHost()) {
      throw new FileNotFoundException(getCallingPackage() + " is not a widget host");
    }
    return super.openFile(uri, mode);
  }

  private boolean isCallerWidgetHost() {
    Context context = getContext();
    if (context.checkCallingPermission("android.permission.BIND_APPWIDGET") == PackageManager.PERMISSION_GRANTED) {
      return true;
    }
    Intent homeIntent = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
    ResolveInfo launcher = context.getPackageManager().resolveActivity(homeIntent, PackageManager.MATCH_DEFAULT_ONLY);
    return launcher != null && launcher.activityInfo.packageName.equals(getCallingPackage());
  }
}
