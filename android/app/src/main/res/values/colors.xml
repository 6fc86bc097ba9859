<resources>
    <color name="background">#F4F6F9</color>
    <color name="primary">#1565C0</color>
    <color name="launcher_background">#1565C0</color>
</resources>
