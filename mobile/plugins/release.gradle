// Gradle reads the environment itself, so no password is written into the generated project.
def setting = { String name -> System.getenv(name) ?: null }
def required = { String name ->
  def value = setting(name)
  if (value == null) throw new GradleException("HITHERLY_KEYSTORE is set, so ${name} must be set too.")
  value
}

def keystore = setting('HITHERLY_KEYSTORE')
if (keystore != null) {
  def signing = android.signingConfigs.create('release')
  signing.storeFile = file(keystore)
  signing.storePassword = required('HITHERLY_KEYSTORE_PASSWORD')
  signing.keyAlias = required('HITHERLY_KEY_ALIAS')
  signing.keyPassword = setting('HITHERLY_KEY_PASSWORD') ?: signing.storePassword
}

// With no keystore a release stays unsigned. It never gets the debug key.
android.buildTypes.release.signingConfig = android.signingConfigs.findByName('release')

def server = setting('EXPO_PUBLIC_SERVER_URL')?.trim()
tasks.matching { it.name == 'preReleaseBuild' }.configureEach { task ->
  task.doFirst {
    if (server && !server.toLowerCase().startsWith('https://')) {
      throw new GradleException('EXPO_PUBLIC_SERVER_URL must start with https:// in a release.')
    }
  }
}
