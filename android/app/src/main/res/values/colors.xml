<resources>
    <color name="brand">#415D43</color>
    <color name="accent">#415D43</color>
</resources>
